<resources>
    <color name="launch_background">#0E1513</color>
    <color name="primary">#82D5C7</color>
</resources>

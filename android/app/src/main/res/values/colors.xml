<resources>
    <color name="icon_background">#00695E</color>
    <color name="launch_background">#F1F6F4</color>
    <color name="primary">#00695E</color>
</resources>

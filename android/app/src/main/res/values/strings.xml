<resources>
    <string name="app_name">JobLedger</string>
</resources>

<resources>
    <string name="app_name">Timber Log Inventory</string>
    <string name="launcher_name">Timber Log</string>
</resources>

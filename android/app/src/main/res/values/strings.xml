<resources>
    <string name="app_name">TimberLogInventory</string>
</resources>

<resources>
    <string name="app_name">Tapeko Dev</string>
</resources>

<resources>
    <string name="app_name">Tapeko</string>
</resources>

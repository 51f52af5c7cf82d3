<resources>
    <string name="app_name">Hindcast</string>
</resources>

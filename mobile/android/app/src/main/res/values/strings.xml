<resources>
    <string name="app_name">Matside</string>
</resources>

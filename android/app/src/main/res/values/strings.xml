<resources>
    <string name="app_name">Wirelobe</string>
</resources>

<resources>
    <string name="app_name">Rafters</string>
</resources>

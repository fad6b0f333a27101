<resources>
    <string name="app_name">Binnacle</string>
</resources>

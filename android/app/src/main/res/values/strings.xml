<resources>
    <string name="app_name">Storeyline</string>
</resources>

<resources>
    <string name="app_name">Frontrack</string>
</resources>

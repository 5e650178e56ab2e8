<resources>
    <string name="app_name">Isopleth</string>
</resources>

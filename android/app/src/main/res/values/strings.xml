<resources>
    <string name="app_name">Sermon Library</string>
</resources>

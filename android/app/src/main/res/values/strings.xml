<resources>
    <string name="app_name">SermonLibrary</string>
</resources>

<resources>
    <!-- The app has one palette, so the system's dialogs stay light as well. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/seafoam</item>
        <item name="colorPrimary">@color/pine</item>
        <item name="colorAccent">@color/pine</item>
    </style>
</resources>

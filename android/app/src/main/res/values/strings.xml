<resources>
    <string name="app_name" translatable="false">Camera Survey</string>
</resources>

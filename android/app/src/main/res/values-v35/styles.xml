<resources>
    <!--
        Android 15 draws every app edge to edge. Only when the theme says so does
        react-native-navigation keep screens clear of the navigation bar, as it
        does of the keyboard.
    -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowOptOutEdgeToEdgeEnforcement">false</item>
    </style>
</resources>

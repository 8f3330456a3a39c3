<resources>
    <string name="app_name">CameraSurvey</string>
</resources>

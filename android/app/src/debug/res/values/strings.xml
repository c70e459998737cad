<resources>
    <string name="app_name">TidyPenny Dev</string>
</resources>

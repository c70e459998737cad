<resources>
    <string name="app_name">TidyPenny</string>
</resources>

<resources>
    <string name="app_name">Goodstead</string>
</resources>

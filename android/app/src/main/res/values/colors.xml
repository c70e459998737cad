<resources>
    <color name="primary">#6750A4</color>
    <color name="background">#FFFBFE</color>
    <color name="icon_ground">#6750A4</color>
</resources>

<resources>
    <color name="primary">#D0BCFF</color>
    <color name="background">#1C1B1F</color>
</resources>

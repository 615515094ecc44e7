<resources>
    <color name="background">#0B1423</color>
    <color name="primary">#9BCDFF</color>
</resources>

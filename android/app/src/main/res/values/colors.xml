<resources>
    <color name="background">#F0F6FB</color>
    <color name="primary">#094DA8</color>
</resources>

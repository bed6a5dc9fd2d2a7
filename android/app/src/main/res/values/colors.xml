<resources>
    <color name="action">#0B5ED7</color>
    <color name="launch_background">#1B5ABE</color>
    <color name="screen_background">#F4F7FB</color>
</resources>

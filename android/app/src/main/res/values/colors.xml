<resources>
    <color name="accent">#95461B</color>
    <color name="background">#ECE3D5</color>
    <color name="ic_launcher_background">#ECE3D5</color>
</resources>

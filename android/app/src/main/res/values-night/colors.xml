<resources>
    <color name="accent">#E59E74</color>
    <color name="background">#1A1612</color>
</resources>

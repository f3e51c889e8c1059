<resources>
    <!-- Equal to the same names in src/theme/colors.ts. -->
    <color name="background">#151718</color>
    <color name="accent">#8DC28A</color>
</resources>

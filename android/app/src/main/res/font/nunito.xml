<!-- The copyFonts task in app/build.gradle supplies the font files. -->
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/nunito_medium" app:fontStyle="normal" app:fontWeight="500" />
    <font app:font="@font/nunito_bold" app:fontStyle="normal" app:fontWeight="700" />
    <font app:font="@font/nunito_extrabold" app:fontStyle="normal" app:fontWeight="800" />
</font-family>

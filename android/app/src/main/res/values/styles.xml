<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/background</item>
        <item name="colorAccent">@color/accent</item>
        <item name="colorBackgroundFloating">@color/field</item>
        <item name="android:colorBackgroundFloating">@color/field</item>
        <item name="android:windowBackground">@color/launch_background</item>
        <item name="android:datePickerDialogTheme">@style/DateDialog</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
    </style>

    <style name="DateDialog" parent="Theme.AppCompat.DayNight.Dialog">
        <item name="colorAccent">@color/accent</item>
        <item name="android:colorBackground">@color/field</item>
        <item name="android:colorBackgroundFloating">@color/field</item>
    </style>

    <!-- Dark whatever the system's setting, as the app is by default. MainActivity swaps it for AppTheme. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:navigationBarColor">@color/launch_background</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/mark</item>
    </style>

</resources>

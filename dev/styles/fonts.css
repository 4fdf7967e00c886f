@font-face {
  font-family: Heebo_400Regular;
  src: url('@expo-google-fonts/heebo/400Regular/Heebo_400Regular.ttf');
}
@font-face {
  font-family: Heebo_500Medium;
  src: url('@expo-google-fonts/heebo/500Medium/Heebo_500Medium.ttf');
}
@font-face {
  font-family: Heebo_600SemiBold;
  src: url('@expo-google-fonts/heebo/600SemiBold/Heebo_600SemiBold.ttf');
}
@font-face {
  font-family: Heebo_700Bold;
  src: url('@expo-google-fonts/heebo/700Bold/Heebo_700Bold.ttf');
}
@font-face {
  font-family: NotoSerifHebrew_400Regular;
  src: url('@expo-google-fonts/noto-serif-hebrew/400Regular/NotoSerifHebrew_400Regular.ttf');
}
@font-face {
  font-family: NotoSerifHebrew_700Bold;
  src: url('@expo-google-fonts/noto-serif-hebrew/700Bold/NotoSerifHebrew_700Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

@rem Runs the Gradle wrapper that React Native ships, so that this repository holds no binary.
@call "%~dp0..\node_modules\@react-native\gradle-plugin\gradlew.bat" %*

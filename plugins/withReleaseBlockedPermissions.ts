import path from "node:path";
import { type ConfigPlugin, withDangerousMod, XML } from "expo/config-plugins";

/**
 * Removes `permissions` from Android release builds; `android.blockedPermissions` would remove them from development
 * builds too. Gradle gives a build type's manifest priority over the main manifest and those of libraries.
 */
const withReleaseBlockedPermissions: ConfigPlugin<{ permissions: string[] }> = (config, { permissions }) =>
  withDangerousMod(config, [
    "android",
    async (androidConfig) => {
      const manifest = {
        $: {
          "xmlns:android": "http://schemas.android.com/apk/res/android",
          "xmlns:tools": "http://schemas.android.com/tools",
        },
        "uses-permission": permissions.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
      };
      await XML.writeXMLAsync({
        path: path.join(androidConfig.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        xml: { manifest },
      });
      return androidConfig;
    },
  ]);

export default withReleaseBlockedPermissions;

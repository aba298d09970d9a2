// Lets Expo's config loader import the root's TypeScript config.
import "tsx/cjs";
import { createAppConfig } from "../app.config";

export default createAppConfig("..");

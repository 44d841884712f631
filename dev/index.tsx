import "@expo/metro-runtime";
import "./phone-gestures";
import "./preview.css";

import { createRoot } from "@/Root";
import { createServices } from "@/services";
import { font } from "@/theme/tokens";
import Ionicons from "@expo/vector-icons/Ionicons";
import { registerRootComponent } from "expo";
import { loadAsync as loadFonts } from "expo-font";

import { previewPorts } from "./ports";
import { previewViewPorts } from "./ports/views";
import { Preview } from "./Preview";

// Phones have Inter built in by the expo-font config plugin.
void loadFonts({
  ...Ionicons.font,
  [font.regular]: require("../assets/fonts/Inter-Regular.ttf"),
  [font.medium]: require("../assets/fonts/Inter-Medium.ttf"),
  [font.semiBold]: require("../assets/fonts/Inter-SemiBold.ttf"),
  [font.bold]: require("../assets/fonts/Inter-Bold.ttf"),
  [font.italic]: require("../assets/fonts/Inter-Italic.ttf"),
  [font.boldItalic]: require("../assets/fonts/Inter-BoldItalic.ttf"),
});

const services = createServices(previewPorts);
const Root = createRoot(services, previewViewPorts);

registerRootComponent(() => (
  <Preview services={services}>
    <Root />
  </Preview>
));

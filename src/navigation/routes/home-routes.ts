import { HomeScreen } from "@/screens/home/home-screen";

export const homeTab = { Home: { screen: HomeScreen, linking: "" } };

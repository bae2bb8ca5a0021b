import { fileRoutes } from "@/navigation/routes/file-routes";

export const notificationRoutes = { ...fileRoutes };

import { TaskDetailScreen } from "@/screens/tasks/task-detail-screen";
import { EditTaskScreen, NewTaskScreen } from "@/screens/tasks/task-form-screen";
import { TaskListScreen } from "@/screens/tasks/task-list-screen";

export const taskTab = { Tasks: { screen: TaskListScreen, linking: "tasks" } };

export const taskRoutes = {
  NewTask: { screen: NewTaskScreen, linking: "tasks/new" },
  TaskDetail: {
    screen: TaskDetailScreen,
    linking: "tasks/:taskId",
    // Since iOS 26 a swipe anywhere navigates back, which competes with the progress slider.
    options: { fullScreenGestureEnabled: false },
  },
  EditTask: { screen: EditTaskScreen, linking: "tasks/:taskId/edit" },
};

import { EditTemplateScreen, NewTemplateScreen } from "@/screens/checks/template-form-screen";
import { TemplateListScreen } from "@/screens/checks/template-list-screen";
import { TemplateScreen } from "@/screens/checks/template-screen";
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
  TaskTemplates: { screen: TemplateListScreen, linking: "task-templates" },
  NewTaskTemplate: {
    screen: NewTemplateScreen,
    linking: "departments/:departmentId/task-templates/new",
  },
  TaskTemplate: { screen: TemplateScreen, linking: "task-templates/:templateId" },
  EditTaskTemplate: { screen: EditTemplateScreen, linking: "task-templates/:templateId/edit" },
};

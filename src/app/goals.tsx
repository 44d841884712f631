export { GoalsScreen as default } from "@/screens/goals/GoalsScreen";

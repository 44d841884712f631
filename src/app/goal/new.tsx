export { NewGoalScreen as default } from "@/screens/goals/GoalForm";

import type { NavigationAction, NavigationState, Router } from "@react-navigation/native";

const CLOSING_ACTION_TYPES = ["GO_BACK", "REPLACE", "POP_TO"];

/**
 * Applies a closing action to the screen that dispatched it, and ignores it if that screen is
 * already closed. By default it applies to the focused screen, which after a slow save can be any.
 */
export function overrideStackRouter<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Pick<Router<State, Action>, "getStateForAction"> {
  return {
    getStateForAction(state, action, options) {
      if (!action.source || !CLOSING_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, action, options);
      }
      if (!state.routes.some(({ key }) => key === action.source)) return state;
      return router.getStateForAction(state, { ...action, target: state.key }, options);
    },
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';

type Screens = ReactNavigation.RootParamList;
type OpenScreen = <Name extends keyof Screens>(name: Name, params: Screens[Name]) => void;

/** Pushes a screen. `navigate` would replace the current offer or centre with the next one. */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();

  return (name, params) => {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
  };
}

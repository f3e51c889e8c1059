import { Dimensions } from 'react-native';

// react-native-web always reports a `fontScale` of 1. The screenshots set `data-font-scale`
// and then resize the window. This listener must be added before those of the app.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
});

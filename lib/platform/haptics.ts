import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptic = (strength: keyof typeof ImpactFeedbackStyle) =>
  void impactAsync(ImpactFeedbackStyle[strength]).catch(() => {});

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const feelTap = (strength: keyof typeof ImpactFeedbackStyle) =>
  void impactAsync(ImpactFeedbackStyle[strength]).catch(() => {});

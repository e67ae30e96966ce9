/** The app's light theme. */
export const COLORS = {
  primary: '#047857',
  primaryTint: '#ECFDF5',
  heroStart: '#065F46',
  heroEnd: '#059669',
  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  text: '#1F2937',
  secondaryText: '#6B7280',
  decoration: '#10B981',
  lamp: '#FBB117',
};

export const FONT_FAMILY = 'Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif';

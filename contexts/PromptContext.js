// Gives every screen the app's dialogs, notices and long tasks.
import { useState } from 'react';

import { createPrompts } from './promptStore';
import { requiredContext } from './requiredContext';

const [Context, usePrompts] = requiredContext('prompt');
export { usePrompts };

export function PromptProvider({ children }) {
  const [prompts] = useState(createPrompts);
  return <Context value={prompts}>{children}</Context>;
}

import { findAccessibilityProblems } from './accessibility';
import { expect } from './fixtures';
import { declareSceneTests } from './scenes';

// Polling lets an entry animation end, during which sizes and colours are transient.
declareSceneTests(({ page }) =>
  expect.poll(() => findAccessibilityProblems(page)).toEqual([]),
);

// Each step needs what the one before it makes, so none can be a static import.
await import('./ensure-installed.mjs');
await import('./build-web.mjs');
await import('./build-server.mjs');
await import('../bin/handwritten-notes-planner.mjs');

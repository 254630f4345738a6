import { buildRelease } from "./release";

await buildRelease();
console.error("Built dist/");

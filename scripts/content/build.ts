import { runCommand } from "./errors";
import { buildContent } from "./output";

runCommand(() => `Built ${buildContent(process.cwd())} entries.`);

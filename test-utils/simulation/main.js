import { runSimulation } from './simulation.js';

const [actionCount, seed] = process.argv.slice(2).map(Number);
console.log(JSON.stringify(await runSimulation({ actionCount, seed })));

/** `npm run generate` */
const { writeGeneratedFiles } = require('./generatedFiles');
const { runScript } = require('./processes');

runScript(writeGeneratedFiles);

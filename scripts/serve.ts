import { serveBuild } from './server';

const port = process.env.PORT || '8081';

Promise.resolve()
  .then(() => serveBuild(Number(port)))
  .then(
    ({ url }) => console.log(`Film Development Assistant is at ${url}`),
    (error: Error) => {
      console.error(`Could not serve on port ${port}: ${error.message}. Set PORT to a free one.`);
      process.exitCode = 1;
    },
  );

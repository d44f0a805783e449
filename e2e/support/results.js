const { randomUUID } = require('node:crypto');
const { createClub } = require('./accounts');
const { addGuestEntries, publishTournament } = require('./tournaments');

/** A new club with a published tournament and a confirmed entry for each of `names`. */
const createCompetition = async (names, tournamentValues) => {
  const { club, organizer } = await createClub();
  const tournament = await publishTournament(organizer, club, tournamentValues);
  const entries = await addGuestEntries(organizer, tournament, names);
  const saveScore = (entry, values) =>
    organizer.post('/scores', {
      id: randomUUID(),
      tournamentId: tournament.id,
      userId: entry.user.id,
      series: 1,
      enteredAt: new Date().toISOString(),
      ...values,
    });
  return { club, organizer, tournament, entries, saveScore, path: `/tournaments/${tournament.id}` };
};

/** Answers requests for `url` with a short video of a target, which the browser records. */
const serveTestVideo = async (page, url) => {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
    const context = Object.assign(canvas.getContext('2d'), {
      fillStyle: '#222',
      strokeStyle: '#555',
    });
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recording = new Promise(resolve => recorder.addEventListener('dataavailable', resolve));
    recorder.start();
    for (let frame = 0; frame < 30; frame++) {
      context.fillRect(0, 0, canvas.width, canvas.height);
      for (const radius of [50, 105, 160, 215, 270]) {
        context.beginPath();
        context.arc(canvas.width / 2, canvas.height / 2, radius, 0, 2 * Math.PI);
        context.stroke();
      }
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).data.arrayBuffer())];
  });
  await page.route(url, route =>
    route.fulfill({ contentType: 'video/webm', body: Buffer.from(bytes) }),
  );
};

module.exports = { createCompetition, serveTestVideo };

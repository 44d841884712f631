<!doctype html>
<!-- The source of every image. `npm run artwork` renders each SVG to its `data-output` path. -->
<meta charset="utf-8" />
<title>Do List Diary artwork</title>
<style>
  @font-face {
    font-family: Inter;
    font-weight: 400;
    src: url("fonts/Inter-Regular.ttf");
  }
  @font-face {
    font-family: Inter;
    font-weight: 500;
    src: url("fonts/Inter-Medium.ttf");
  }
  @font-face {
    font-family: Inter;
    font-weight: 700;
    src: url("fonts/Inter-Bold.ttf");
  }
  svg {
    display: block;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  text {
    fill: #161b18;
    font: 500 14px Inter;
  }
  .heading {
    font: 700 16px Inter;
  }
  .detail {
    fill: #5c655d;
    font: 400 12px Inter;
  }
  .overdue {
    fill: #b42318;
  }
  .shortcut {
    fill: none;
    stroke: #fffefa;
    stroke-width: 1.8;
  }
</style>

<svg width="0" height="0">
  <defs>
    <!-- A closed diary with a tick on its cover, in the 108-unit grid of an adaptive icon. -->
    <mask id="cutouts">
      <rect width="108" height="108" fill="white" />
      <path d="M42.5 28v50" stroke="black" stroke-width="1.8" />
      <path d="M50 53l6 6 10.5-13.5" fill="none" stroke="black" stroke-width="4.4" />
    </mask>
    <path
      id="cover"
      mask="url(#cutouts)"
      d="M39 31h28a6 6 0 0 1 6 6v31a6 6 0 0 1-6 6H39a3 3 0 0 1-3-3V34a3 3 0 0 1 3-3z"
    />
    <path id="ribbon" d="M58 75.5h8V83l-4-2.8-4 2.8z" />
    <g id="mark" transform="translate(-0.5 -1)">
      <use href="#cover" />
      <use href="#ribbon" fill="currentColor" />
    </g>

    <circle id="circle" cx="30" r="10.5" fill="none" stroke-width="1.5" />
    <path
      id="bell"
      d="M22.5 5h15L36 2v-4a6 6 0 0 0-12 0v4zM28 8.5h4"
      fill="none"
      stroke="#2c5745"
      stroke-width="1.5"
    />
    <g id="card">
      <rect width="300" height="200" rx="20" fill="white" />
      <path d="M8 56h284M8 101h284M8 146h284" stroke="#d5ddd3" />
    </g>
  </defs>
</svg>

<svg data-output="assets/images/icon.png" width="1024" height="1024" viewBox="15 15 78 78">
  <rect width="108" height="108" fill="#2c5745" />
  <use href="#mark" fill="#fffefa" color="#edba55" />
</svg>
<svg
  data-output="assets/images/icon-foreground.png"
  width="1024"
  height="1024"
  viewBox="-6 -5 120 120"
>
  <use href="#mark" fill="#fffefa" color="#edba55" />
</svg>
<svg
  data-output="assets/images/icon-monochrome.png"
  width="1024"
  height="1024"
  viewBox="-6 -5 120 120"
>
  <use href="#mark" fill="white" color="white" />
</svg>
<svg data-output="assets/images/notification.png" width="96" height="96" viewBox="25 27 58 58">
  <use href="#mark" fill="white" color="white" />
</svg>
<svg data-output="assets/images/splash.png" width="1024" height="1024" viewBox="15 15 78 78">
  <use href="#mark" fill="#2c5745" color="#edba55" />
</svg>
<svg data-output="assets/images/splash-dark.png" width="1024" height="1024" viewBox="15 15 78 78">
  <use href="#mark" fill="#8fc3aa" color="#edba55" />
</svg>
<svg data-output="dev/public/favicon.ico" width="96" height="96" viewBox="20 21 68 68">
  <rect x="20" y="21" width="68" height="68" rx="14" fill="#2c5745" />
  <use href="#mark" fill="#fffefa" color="#edba55" />
</svg>

<svg data-output="assets/images/shortcut-task.png" width="432" height="432" viewBox="-20 -20 64 64">
  <path class="shortcut" d="M2 12a10 10 0 0 0 20 0 10 10 0 0 0-20 0M7.5 12.5l3 3 6-7" />
</svg>
<svg data-output="assets/images/shortcut-note.png" width="432" height="432" viewBox="-20 -20 64 64">
  <path
    class="shortcut"
    d="M14 2H6a2 2 0 0 0-2 2v16a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2V8zv6h6M8 13h8M8 17h5"
  />
</svg>
<svg
  data-output="assets/images/shortcut-entry.png"
  width="432"
  height="432"
  viewBox="-20 -20 64 64"
>
  <path
    class="shortcut"
    d="M12 6.5C10 4.5 6 4 2 4v14c4 0 8 .5 10 2.5 2-2 6-2.5 10-2.5V4c-4 0-8 .5-10 2.5v14"
  />
</svg>

<!-- Previews for Android's widget picker. -->
<svg data-output="assets/images/widget-tasks.png" width="600" height="400" viewBox="0 0 300 200">
  <use href="#card" />
  <text class="heading" x="20" y="36">Today</text>
  <circle cx="270" cy="30" r="22" fill="#e8f0eb" />
  <path d="M270 23.5v13M263.5 30h13" stroke="#2c5745" stroke-width="1.8" />
  <use href="#circle" y="79" stroke="#b42318" />
  <text class="overdue" x="52" y="76">Pay rent</text>
  <text class="detail overdue" x="52" y="92">Yesterday</text>
  <use href="#circle" y="124" stroke="#2c5745" />
  <text x="52" y="121">Send the report</text>
  <text class="detail" x="52" y="137">14:30</text>
  <use href="#circle" y="169" stroke="#2c5745" />
  <text x="52" y="174">Book the dentist</text>
</svg>
<svg
  data-output="assets/images/widget-reminders.png"
  width="600"
  height="400"
  viewBox="0 0 300 200"
>
  <use href="#card" />
  <text class="heading" x="20" y="36">Next reminders</text>
  <use href="#bell" y="79" />
  <text x="52" y="76">Call the vet</text>
  <text class="detail" x="52" y="92">Today 11:00</text>
  <use href="#bell" y="124" />
  <text x="52" y="121">Evening walk</text>
  <text class="detail" x="52" y="137">Today 18:30</text>
  <use href="#bell" y="169" />
  <text x="52" y="166">Take the bins out</text>
  <text class="detail" x="52" y="182">Tomorrow 07:30</text>
</svg>

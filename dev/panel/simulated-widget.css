.widget {
  border-radius: 20px;
  box-shadow: 0 1px 6px #0003;
  margin: 8px 0;
  padding: 12px 16px;
}
.widget ul {
  margin: 0;
  padding: 0;
}
.widget header,
.widget li {
  align-items: center;
  display: flex;
  min-height: 32px;
}
.widget header {
  justify-content: space-between;
}
.panel .widget button {
  background: none;
  border: none;
  border-radius: 16px;
  color: inherit;
  cursor: pointer;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.panel .widget .widget-tick {
  border: 1.5px solid;
  flex: 0 0 20px;
  height: 20px;
}
